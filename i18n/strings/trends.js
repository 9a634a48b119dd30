export const trends = {
  en: {
    title: 'Trends',
    needsTwoTests: 'Repeat a test at the same spot, and its trend appears here.',
    site: 'Spot',
    unnamedSite: 'Spot %{number}',
    series: 'Chart',
    changes: {
      better: 'Better since %{month}',
      worse: 'Worse since %{month}',
      same: 'Same as %{month}',
    },
    latestTopsoil: 'Now %{word}. 1 is best and 5 is worst.',
    includesUnknown: 'Includes “Don’t know”',
    measureDone: 'Measure done',
  },
  sv: {
    title: 'Utveckling',
    needsTwoTests: 'Gör om ett test på samma provplats, så visas utvecklingen här.',
    site: 'Provplats',
    unnamedSite: 'Provplats %{number}',
    series: 'Diagram',
    changes: {
      better: 'Bättre sedan %{month}',
      worse: 'Sämre sedan %{month}',
      same: 'Som i %{month}',
    },
    latestTopsoil: 'Nu %{word}. 1 är bäst och 5 är sämst.',
    includesUnknown: 'Innehåller ”Vet inte”',
    measureDone: 'Utförd åtgärd',
  },
};
