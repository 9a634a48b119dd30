export const settings = {
  en: {
    appearance: 'Appearance',
    language: 'Language',
    languages: { sv: 'Svenska', en: 'English' },
    theme: 'Theme',
    themeModes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    app: 'The app',
    about: 'About',
    aboutSummary: 'Method, privacy and version',
    version: 'Version %{version}',
    tagline: 'Spadtag is Swedish for one cut with the spade.',
    method: 'Method',
    privacy: 'Privacy',
    credits: 'Credits',
    topics: {
      basis: {
        title: 'What the test builds on',
        body: 'The three subtests follow the field test from the Swedish University of Agricultural Sciences. The layer questions draw on the VESS and SubVESS methods, and the infiltration classes on those of the US Department of Agriculture.',
      },
      scales: {
        title: 'How to read the numbers',
        body: 'Problem signs: 0–4 is good, 5–10 watch and 11–20 problem. Layers score from 1, the best, to 5. Infiltration is low below 5 mm/h and high above 50 mm/h.',
      },
      limits: {
        title: 'A guide, not a diagnosis',
        body: 'The texts and suggestions were written by an AI model from published sources, and no agronomist has reviewed them. Talk to your advisor before a costly measure.',
      },
      storage: {
        title: 'Your data stays on your phone',
        body: 'There is no account and no server, and the developer collects nothing.',
      },
      map: {
        title: 'The map comes from Google',
        body: 'It is the app’s only network traffic. While a map is on screen, Google receives your IP address, the area you view and its own diagnostics.',
      },
      backup: {
        title: 'Backups',
        body: 'An iPhone’s iCloud backup may include the app’s data. On Android, cloud backup is off. Export a file to keep your own copy.',
      },
      sharing: {
        title: 'What you share',
        body: 'Reports and export files contain the coordinates of your test spots.',
      },
      typefaces: {
        title: 'Typefaces and icons',
        body: 'Manrope and JetBrains Mono (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache License 2.0).',
      },
    },
  },
  sv: {
    appearance: 'Utseende',
    language: 'Språk',
    languages: { sv: 'Svenska', en: 'English' },
    theme: 'Tema',
    themeModes: { system: 'Automatiskt', light: 'Ljust', dark: 'Mörkt' },
    app: 'Appen',
    about: 'Om appen',
    aboutSummary: 'Metod, integritet och version',
    version: 'Version %{version}',
    tagline: 'Ett spadtag räcker för att se hur jorden mår.',
    method: 'Metod',
    privacy: 'Integritet',
    credits: 'Tack till',
    topics: {
      basis: {
        title: 'Det här bygger testet på',
        body: 'De tre deltesterna följer fälttestet från Sveriges lantbruksuniversitet. Frågorna om skikten bygger på metoderna VESS och SubVESS, och infiltrationsklasserna på det amerikanska jordbruksdepartementets.',
      },
      scales: {
        title: 'Så läser du siffrorna',
        body: 'Problemtecken: 0–4 är bra, 5–10 bevaka och 11–20 problem. Skikten får poäng från 1, som är bäst, till 5. Infiltrationen är låg under 5 mm/h och hög över 50 mm/h.',
      },
      limits: {
        title: 'En vägledning, inget facit',
        body: 'Texterna och förslagen är skrivna av en AI-modell utifrån publicerade källor, och ingen agronom har granskat dem. Prata med din rådgivare före en dyr åtgärd.',
      },
      storage: {
        title: 'Dina uppgifter stannar i telefonen',
        body: 'Det finns inget konto och ingen server, och utvecklaren samlar inte in något.',
      },
      map: {
        title: 'Kartan kommer från Google',
        body: 'Den är appens enda nättrafik. När en karta visas får Google din IP-adress, området du tittar på och sina egna diagnostikdata.',
      },
      backup: {
        title: 'Säkerhetskopior',
        body: 'På iPhone kan appens uppgifter följa med i iCloud-kopian. På Android är molnkopian avstängd. Exportera en fil så har du en egen kopia.',
      },
      sharing: {
        title: 'Det du delar',
        body: 'Rapporter och exportfiler innehåller koordinaterna för dina provplatser.',
      },
      typefaces: {
        title: 'Typsnitt och ikoner',
        body: 'Manrope och JetBrains Mono (SIL Open Font License 1.1). Material Design Icons av Pictogrammers (Apache License 2.0).',
      },
    },
  },
};
