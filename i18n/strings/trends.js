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
    includesUnknown: 'Innehåller ”Vet inte”',
    measureDone: 'Utförd åtgärd',
  },
};
