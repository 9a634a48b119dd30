import { reportContent } from './reportContent';

export const reports = {
  en: {
    sharePdf: 'Share PDF',
    toAdvisor: 'To your advisor',
    soilReport: 'Soil report',
    farmReport: 'Farm report',
    resultsTable: 'Results table',
    share: 'Share',
    sendByMail: 'Send by e-mail',
    contents:
      'A summary with changes and suggestions, then each test with its photo and coordinates.',
    includeActions: 'Include the action list',
    sessionLimit: '%{selected} of %{total} chosen. A report holds up to %{max} tests.',
    limitReached: 'The report is full. Untick a test to choose another.',
    nothingChosen: 'Choose what to include',
    selectAll: 'Choose all',
    selectNewest: 'Choose the latest %{max}',
    selectNone: 'Clear',
    unfinished: 'Unfinished subtests are left out until you save them.',
    emptyTitle: 'Nothing to report yet',
    emptyMessage: 'Save a test or plan a measure on this field, and you can share it as a PDF.',
    allFields: 'All fields',
    fieldCount: { one: '%{count} field', other: '%{count} fields' },
    format: 'Format',
    formats: {
      pdf: {
        title: 'Report (PDF)',
        summary: 'Latest results, worst first, and what is left to do by season',
      },
      csv: {
        title: 'Results table (CSV)',
        summary: 'One row per test, with coordinates and notes. Opens in Excel',
      },
    },
    creating: 'Creating the report',
    ready: 'The report is ready',
    steps: {
      starting: 'Collecting the results',
      photos: 'Photo %{number} of %{total}',
      fields: 'Field %{number} of %{total}',
      printing: 'Laying out the pages',
      mail: 'Finish the e-mail in your mail app.',
      share: 'Choose where to send or save it.',
      noMailApp: 'No mail app is set up on this phone. Choose another way to send it.',
    },
    failedTitle: 'Could not share the report',
    failures: {
      creation:
        'The file could not be created. Check that the phone has free storage and try again.',
      timeout: 'The phone took too long to make the PDF. Try again, or make a smaller report.',
      delivery: 'The other app could not take the file. Try again, or send it another way.',
    },
    changeChoices: 'Change your choices',
    ...reportContent.en,
  },
  sv: {
    sharePdf: 'Dela PDF',
    toAdvisor: 'Till din rådgivare',
    soilReport: 'Markrapport',
    farmReport: 'Gårdsrapport',
    resultsTable: 'Resultattabell',
    share: 'Dela',
    sendByMail: 'Mejla',
    contents:
      'En sammanfattning med förändringar och förslag, sedan varje test med foto och koordinater.',
    includeActions: 'Ta med åtgärdslistan',
    sessionLimit: '%{selected} av %{total} valda. En rapport rymmer högst %{max} tester.',
    limitReached: 'Rapporten är full. Välj bort ett test för att ta med ett annat.',
    nothingChosen: 'Välj vad som ska vara med',
    selectAll: 'Välj alla',
    selectNewest: 'Välj de %{max} senaste',
    selectNone: 'Rensa',
    unfinished: 'Påbörjade deltester kommer med först när du har sparat dem.',
    emptyTitle: 'Inget att dela än',
    emptyMessage: 'Spara ett test eller planera en åtgärd på skiftet, så kan du dela det som PDF.',
    allFields: 'Alla skiften',
    fieldCount: { one: '%{count} skifte', other: '%{count} skiften' },
    format: 'Format',
    formats: {
      pdf: {
        title: 'Rapport (PDF)',
        summary: 'Senaste resultat, sämst först, och kvarvarande åtgärder per säsong',
      },
      csv: {
        title: 'Resultattabell (CSV)',
        summary: 'En rad per test, med koordinater och anteckningar. Öppnas i Excel',
      },
    },
    creating: 'Skapar rapporten',
    ready: 'Rapporten är klar',
    steps: {
      starting: 'Samlar ihop resultaten',
      photos: 'Foto %{number} av %{total}',
      fields: 'Skifte %{number} av %{total}',
      printing: 'Sätter ihop sidorna',
      mail: 'Skriv klart mejlet i din e-postapp.',
      share: 'Välj hur du vill skicka eller spara den.',
      noMailApp: 'Telefonen har ingen e-postapp inställd. Välj ett annat sätt att skicka den.',
    },
    failedTitle: 'Rapporten gick inte att dela',
    failures: {
      creation:
        'Filen gick inte att skapa. Kontrollera att telefonen har ledigt utrymme och försök igen.',
      timeout:
        'Det tog för lång tid att skapa PDF-filen. Försök igen, eller gör en mindre rapport.',
      delivery:
        'Den andra appen kunde inte ta emot filen. Försök igen, eller skicka den på annat sätt.',
    },
    changeChoices: 'Ändra dina val',
    ...reportContent.sv,
  },
};
