export const DRAINAGE_MEASURES = [
  {
    key: 'checkDrains',
    group: 'drainage',
    title: { sv: 'Se över dräneringen', en: 'Check drains and outlets' },
    summary: {
      sv: 'Börja med täckdikesögon och brunnar',
      en: 'Start with the outlets and inspection wells',
    },
    body: {
      sv: 'Ta fram täckdikningsplanen och leta upp alla ögon och brunnar. Rensa bort slam, gräs och rötter och märk ut dem. Ett öga som är torrt när de andra rinner tyder på stopp.',
      en: 'Get out the drainage plan and find every outlet and well. Clear away silt, grass and roots, and mark them. An outlet that stays dry while the others run points to a blockage.',
    },
    why: {
      sv: 'Ett enda igensatt utlopp kan hålla en stor yta blöt. Blöt jord packas lätt, och andra åtgärder gör liten nytta så länge vattnet inte kommer undan.',
      en: 'One blocked outlet can keep a large area wet. Wet soil compacts easily, and other measures do little until the water can get away.',
    },
    when: {
      sv: 'Vår och höst när ledningarna rinner, och efter kraftiga regn.',
      en: 'In spring and autumn while the drains are running, and after heavy rain.',
    },
    effectTime: {
      sv: 'Ett rensat utlopp märks ofta redan efter nästa regn.',
      en: 'A cleared outlet often shows after the next rain.',
    },
    caution: {
      sv: 'Står vattnet kvar fast ledningarna är öppna kan ett tätt skikt vara orsaken. Gå aldrig ner i en brunn.',
      en: 'If water stands although the pipes are clear, a dense layer may be the cause. Never climb into a well.',
    },
  },
  {
    key: 'clearDitches',
    group: 'drainage',
    title: { sv: 'Rensa diken och trummor', en: 'Clear ditches and culverts' },
    summary: { sv: 'Ge vattnet fri väg från skiftet', en: 'Give water a clear way off the field' },
    body: {
      sv: 'Ta bort slam och växtlighet där de dämmer, så att täckdikena mynnar ovanför vattenytan. Se över trummorna och de kantdiken som fångar upp vatten från skog och högre mark.',
      en: 'Remove silt and growth where they hold water back, so that drains discharge above the water level. Check culverts, and the boundary ditches that catch water from woods and higher ground.',
    },
    why: {
      sv: 'Täckdikena kan inte leda bort mer än diket tar emot. Utlopp under vatten slammar lätt igen.',
      en: 'Drains can remove no more than the ditch will take. Submerged outlets soon silt up.',
    },
    when: {
      sv: 'På sensommaren, när vattenföringen är låg.',
      en: 'In late summer, when the flow is low.',
    },
    effectTime: { sv: 'Märks under nästa blöta period.', en: 'Shows in the next wet spell.' },
    caution: {
      sv: 'Öppna diken i jordbruksmark är biotopskyddade. Hör med länsstyrelsen innan du gräver, och gå inte djupare eller bredare än diket var från början.',
      en: 'Open ditches on farmland are protected habitat in Sweden. Ask the county administrative board before you dig, and keep to the original depth and width.',
    },
  },
  {
    key: 'repairDrains',
    group: 'drainage',
    title: { sv: 'Spola och laga täckdiken', en: 'Jet and repair the drains' },
    summary: {
      sv: 'Åtgärda stoppet bakom en blöt fläck',
      en: 'Fix the blockage behind a wet patch',
    },
    body: {
      sv: 'Märk ut de blöta fläckarna och jämför med täckdikningsplanen. Spola ledningen från ögat eller brunnen. Gräv upp där slangen tar stopp och byt trasiga rör.',
      en: 'Mark the wet patches and compare them with the drainage plan. Jet the pipe from the outlet or well. Dig where the hose stops and replace broken sections.',
    },
    why: {
      sv: 'Slam, rost, rötter och rör som har satt sig kan slå ut en del av ett system som annars fungerar.',
      en: 'Silt, ochre, roots and sunken pipes can knock out part of a system that is otherwise sound.',
    },
    when: {
      sv: 'Spola när det rinner i ledningarna. Gräv när marken är torr.',
      en: 'Jet while the drains are running. Dig when the ground is dry.',
    },
    effectTime: {
      sv: 'Fläcken brukar torka upp bättre redan samma säsong.',
      en: 'The patch usually dries better in the same season.',
    },
    caution: {
      sv: 'För högt spoltryck kan skada rören och dra in jord, särskilt på mo och mjäla.',
      en: 'Too much jetting pressure can damage pipes and draw soil in, especially in fine sand and silt.',
    },
  },
  {
    key: 'pipeDrainage',
    group: 'drainage',
    title: { sv: 'Täckdika eller komplettera', en: 'Lay new or extra drains' },
    summary: { sv: 'När underhåll inte räcker', en: 'For when maintenance is not enough' },
    body: {
      sv: 'Låt en dräneringsrådgivare väga av skiftet och göra en plan. Dikesavstånd, djup och filter ska passa jordarten och fallet. Ibland räcker det med några nya ledningar i de blötaste delarna.',
      en: 'Have a drainage advisor survey the field and draw up a plan. Spacing, depth and backfill must suit the soil and the fall. Sometimes a few new pipes in the wettest parts are enough.',
    },
    why: {
      sv: 'Väldränerad jord torkar upp tidigare, bär bättre och ger djupare rötter. Ett bra system håller i 30–50 år eller mer.',
      en: 'Well-drained soil dries earlier, carries machines better and lets roots go deeper. A good system lasts 30–50 years or more.',
    },
    when: {
      sv: 'På sommaren när marken är torr, gärna i vall eller träda.',
      en: 'In dry summer conditions, ideally in a ley or fallow.',
    },
    effectTime: {
      sv: 'Upptorkningen blir bättre första våren. Strukturen följer efter under flera år.',
      en: 'Drying improves in the first spring. Structure follows over several years.',
    },
    caution: {
      sv: 'Investeringen är stor, så se först över utlopp, brunnar och diken. Fråga länsstyrelsen om arbetet kräver tillstånd.',
      en: 'It is a large investment, so check outlets, wells and ditches first. Ask the county administrative board whether the work needs a permit.',
    },
  },
  {
    key: 'surfaceInlets',
    group: 'drainage',
    title: { sv: 'Led ner ytvattnet', en: 'Give surface water a way down' },
    summary: {
      sv: 'Ytvattenbrunn eller grusfilter i svackorna',
      en: 'An inlet or gravel filter in each hollow',
    },
    body: {
      sv: 'Märk ut var vattnet samlas. Sätt en ytvattenbrunn i lägsta punkten, eller fyll med grus från täckdiket upp till matjorden.',
      en: 'Mark where water gathers. Put a surface inlet at the lowest point, or backfill with gravel from the drain up to the topsoil.',
    },
    why: {
      sv: 'På plan mark och tät jord hinner vattnet inte ner till ledningen. En genväg minskar risken för kvävd gröda och isbränna.',
      en: 'On flat land and tight soil, water is slow to reach the drain. A short cut lowers the risk of drowned crops and ice damage.',
    },
    when: {
      sv: 'Märk ut vid snösmältningen och gräv när det är torrt.',
      en: 'Mark the spots at the thaw and dig when it is dry.',
    },
    effectTime: { sv: 'Märks vid nästa kraftiga regn.', en: 'Shows at the next heavy rain.' },
    caution: {
      sv: 'Ledningen under måste fungera. Jord, näring och växtskyddsmedel tar samma genväg, så ha gräs runt brunnen och håll skyddsavstånd.',
      en: 'The drain below must be working. Soil, nutrients and sprays take the same short cut, so keep grass and a no-spray zone round the inlet.',
    },
  },
  {
    key: 'levelHollows',
    group: 'drainage',
    title: { sv: 'Jämna ut svackor', en: 'Level out hollows' },
    summary: {
      sv: 'Forma ytan så att vattnet inte blir stående',
      en: 'Shape the surface so that water cannot pond',
    },
    body: {
      sv: 'Väg av skiftet och fyll grunda svackor med matjord. Ta bort upplöjda kanter som stänger inne vattnet.',
      en: 'Survey the levels and fill shallow hollows with topsoil. Remove ploughed-up ridges that trap water.',
    },
    why: {
      sv: 'På plana skiften räcker en liten svacka för att vatten ska samlas och hela vårbruket få vänta.',
      en: 'On a flat field, a slight hollow is enough to collect water and hold up all the spring work.',
    },
    when: {
      sv: 'Efter en tidig skörd eller i träda, när jorden är torr.',
      en: 'After an early harvest or in a fallow, when the soil is dry.',
    },
    effectTime: {
      sv: 'Märks första hösten, men fyllningen kan sätta sig.',
      en: 'Shows in the first autumn, though the fill may settle.',
    },
    caution: {
      sv: 'Hyvla inte fram alven. Arbetet kräver många överfarter och ska inte göras på fuktig jord.',
      en: 'Do not scrape down to the subsoil. The job takes many passes and should not be done on moist soil.',
    },
  },
];
