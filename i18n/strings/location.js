export const location = {
  en: {
    title: 'Location',
    statuses: {
      searching: 'Finding your position. You can start meanwhile.',
      found: 'From GPS · ±%{accuracy} m',
      denied: 'Spadtag may not use your location.',
      disabled: 'Location is switched off on this phone.',
      approximate: 'The phone gives only an approximate location.',
      timeout: 'The GPS found no position in time.',
      failed: 'The phone could not give a position.',
    },
  },
  sv: {
    title: 'Plats',
    statuses: {
      searching: 'Söker din position. Du kan börja under tiden.',
      found: 'Från GPS · ±%{accuracy} m',
      denied: 'Spadtag får inte använda din plats.',
      disabled: 'Platstjänsterna är avstängda i telefonen.',
      approximate: 'Telefonen ger bara en ungefärlig plats.',
      timeout: 'GPS:en hann inte hitta någon position.',
      failed: 'Telefonen kunde inte ge någon position.',
    },
  },
};
