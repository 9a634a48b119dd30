export const map = { en: { title: 'Map' }, sv: { title: 'Karta' } };
