export const compare = {
  en: {
    title: 'Compare',
    earlier: 'Earlier test',
    later: 'Later test',
    onlyTestTitle: 'Nothing to compare with yet',
    onlyTestMessage: 'Test the same spot again, at the same time of year, to see what has changed.',
    firstTestTitle: 'This is the first test',
    firstTestMessage: 'The field has no earlier test, but you can compare it with a later one.',
    chooseLater: 'Choose a later test',
    noSharedTitle: 'No subtest in common',
    noSharedMessage: 'No subtest has a result in both of these tests. Choose another date above.',
    differences: {
      site: 'The tests are from different spots, so a difference may be the spot rather than a change.',
      soilMoisture:
        'The soil moisture differed (%{earlier}, then %{later}). Dry, cracked clay drains much faster than wet clay.',
      season:
        'The season differed (%{earlier}, then %{later}). Roots, cracks and moisture change over the year.',
    },
    knownOnly:
      'Based on questions answered both times (%{known} of %{total}): %{earlier} → %{later}',
    noneKnown: 'No question was known both times, so there is nothing to judge.',
    layers: 'Layers · 1 is best',
    photos: 'Photos',
    notMeasured: 'not measured',
    valueChange: 'from %{earlier} to %{later}',
    meanOf: 'Mean of several rings',
    changedAnswers: 'Answers that changed',
    noChangedAnswers: 'All answers were the same both times.',
    doneBetween: 'Done in between',
    nothingDone: 'No measure was ticked off between these dates.',
  },
  sv: {
    title: 'Jämför',
    earlier: 'Tidigare test',
    later: 'Senare test',
    onlyTestTitle: 'Inget att jämföra med än',
    onlyTestMessage:
      'Testa samma provplats igen, vid samma tid på året, så ser du vad som har hänt.',
    firstTestTitle: 'Det här är första testet',
    firstTestMessage: 'Skiftet har inget tidigare test, men du kan jämföra med ett senare.',
    chooseLater: 'Välj ett senare test',
    noSharedTitle: 'Inget gemensamt deltest',
    noSharedMessage: 'Inget deltest har resultat i båda testerna. Välj ett annat datum ovan.',
    differences: {
      site: 'Testerna är från olika provplatser, så en skillnad kan bero på platsen och inte på en förändring.',
      soilMoisture:
        'Markfukten var olika (%{earlier}, sedan %{later}). Torr, sprucken lera släpper igenom vatten mycket fortare än blöt.',
      season:
        'Årstiden var olika (%{earlier}, sedan %{later}). Rötter, sprickor och fukt ändras under året.',
    },
    knownOnly:
      'Bedömt på frågor med svar båda gångerna (%{known} av %{total}): %{earlier} → %{later}',
    noneKnown: 'Ingen fråga har svar båda gångerna, så det går inte att bedöma.',
    layers: 'Skikt · 1 är bäst',
    photos: 'Foton',
    notMeasured: 'inte mätt',
    valueChange: 'från %{earlier} till %{later}',
    meanOf: 'Medel av flera ringar',
    changedAnswers: 'Svar som har ändrats',
    noChangedAnswers: 'Alla svar var desamma båda gångerna.',
    doneBetween: 'Gjort däremellan',
    nothingDone: 'Ingen åtgärd är avbockad mellan de här datumen.',
  },
};
