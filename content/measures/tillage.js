export const TILLAGE_MEASURES = [
  {
    key: 'tillWhenFriable',
    group: 'tillage',
    title: { sv: 'Bruka när jorden reder sig', en: 'Till only when soil crumbles' },
    summary: { sv: 'Låt jorden avgöra, inte almanackan', en: 'Go by the soil, not the calendar' },
    body: {
      sv: 'Ta en näve jord från fullt arbetsdjup och rulla den mellan händerna. Smular den sig kan du köra. Blir den en blank korv är det för blött.',
      en: 'Take a handful from full working depth and roll it between your hands. If it crumbles, go ahead. If it forms a shiny sausage, it is too wet.',
    },
    why: {
      sv: 'I blöt jord smetar redskap och slirande hjul igen porerna. Kvar blir en tät botten och kokor som torkar stenhårda.',
      en: 'In wet soil, implements and slipping wheels smear the pores shut. That leaves a tight base and clods that dry rock hard.',
    },
    when: {
      sv: 'Före varje plöjning, stubbearbetning och harvning.',
      en: 'Before any ploughing, stubble cultivation or harrowing.',
    },
    effectTime: { sv: 'Bättre såbädd samma säsong.', en: 'A better seedbed in the same season.' },
    caution: {
      sv: 'Styv lera går fort från för blöt till för hård. Känn efter ofta, så att såbädden inte hinner torka ut.',
      en: 'Heavy clay soon goes from too wet to too hard. Check often, so that the seedbed does not dry out.',
    },
  },
  {
    key: 'gentleSeedbed',
    group: 'tillage',
    title: { sv: 'Harva inte mer än det behövs', en: 'Do not overwork the seedbed' },
    summary: { sv: 'En grövre yta står emot skorpa', en: 'A coarser surface resists crusting' },
    body: {
      sv: 'Sikta på finjord runt utsädet och grövre aggregat ovanpå. Titta i såbädden efter varje överfart och sluta så snart den duger.',
      en: 'Aim for fine soil round the seed and coarser crumbs on top. Check the seedbed after each pass and stop as soon as it will do.',
    },
    why: {
      sv: 'En sönderbrukad yta slammar igen i kraftigt regn och torkar till skorpa. Färre överfarter ger också färre hjulspår.',
      en: 'An overworked surface seals in heavy rain and dries to a crust. Fewer passes also mean fewer wheelings.',
    },
    when: {
      sv: 'Vid såbäddsberedningen, särskilt på mjäla och lättlera.',
      en: 'When preparing a seedbed, especially on silt and light clay.',
    },
    effectTime: {
      sv: 'Syns på uppkomsten samma säsong.',
      en: 'Shows in emergence in the same season.',
    },
    caution: {
      sv: 'En alltför grov såbädd torkar ut, och småfröiga grödor behöver finare bruk. Vänta hellre med sådden om störtregn är på väg.',
      en: 'Too coarse a seedbed dries out, and small seeds need a finer tilth. Hold off drilling if a downpour is forecast.',
    },
  },
  {
    key: 'shallowTillage',
    group: 'tillage',
    title: { sv: 'Bearbeta grundare', en: 'Cultivate less deeply' },
    summary: { sv: 'Låt plogen stå när det går', en: 'Leave the plough in the yard when you can' },
    body: {
      sv: 'Byt plöjningen mot grund körning med kultivator eller tallriksredskap. Börja på ett skifte efter en bra förfrukt och följ upp med spaden.',
      en: 'Replace ploughing with a shallow pass of tines or discs. Start on one field after a good break crop, and follow up with the spade.',
    },
    why: {
      sv: 'Mull och växtrester stannar nära ytan och skyddar den. Maskgångar och rotkanaler längre ner får vara kvar.',
      en: 'Organic matter and residues stay near the surface and protect it. Worm and root channels lower down are left intact.',
    },
    when: {
      sv: 'Efter en torr skörd utan djupa spår.',
      en: 'After a dry harvest that has left no ruts.',
    },
    effectTime: {
      sv: 'Ytan blir stabilare på några år.',
      en: 'The surface becomes more stable over a few years.',
    },
    caution: {
      sv: 'Passar inte där matjorden är packad eller blöt. Sandjord behöver djup bearbetning oftare än lera. Håll koll på gräsogräs och sjukdomar.',
      en: 'Not for compacted or wet topsoil. Sandy soil needs deep tillage more often than clay. Watch for grass weeds and disease.',
    },
  },
  {
    key: 'loosenTopsoil',
    group: 'tillage',
    title: { sv: 'Luckra packad matjord', en: 'Loosen compacted topsoil' },
    summary: { sv: 'Bryt upp spår och vändtegar', en: 'Break up wheelings and headlands' },
    body: {
      sv: 'Ta reda på med spaden hur djupt packningen går och ställ kultivatorn strax under. Kör bara där det behövs och så något direkt efteråt.',
      en: 'Use the spade to see how deep the compaction goes, and set the tines just below it. Work only where it is needed and sow something straight afterwards.',
    },
    why: {
      sv: 'Luckringen släpper in luft och vatten, så att rötterna kan ta över och bygga ny struktur.',
      en: 'Loosening lets in air and water, so that roots can take over and build new structure.',
    },
    when: {
      sv: 'Efter skörd, när jorden smular sig på hela arbetsdjupet.',
      en: 'After harvest, when the soil crumbles at full working depth.',
    },
    effectTime: { sv: 'Märks i nästa gröda.', en: 'Shows in the next crop.' },
    caution: {
      sv: 'I blöt jord smetar pinnarna och gör skadan värre. Ordna dräneringen först och håll tunga maskiner borta från nyluckrad jord.',
      en: 'In wet soil the tines smear and make the damage worse. See to the drainage first, and keep heavy machines off freshly loosened ground.',
    },
  },
  {
    key: 'onLandPloughing',
    group: 'tillage',
    title: { sv: 'Plöj med hjulen ovanför fåran', en: 'Plough from on top of the land' },
    summary: {
      sv: 'Håll traktorhjulen borta från plogsulan',
      en: 'Keep the tractor wheels out of the furrow',
    },
    body: {
      sv: 'Använd en on land-plog, så att alla hjul går på oplöjd mark med lågt däcktryck. Håll billarna vassa och variera djupet något mellan åren.',
      en: 'Use an on-land plough, so that every wheel runs on unploughed ground at low pressure. Keep the shares sharp and vary the depth a little from year to year.',
    },
    why: {
      sv: 'Ett hjul i fåran packar och smetar jorden just under plöjningsdjupet, dit den vanliga bearbetningen inte når.',
      en: 'A wheel in the furrow compacts and smears the soil just below ploughing depth, where ordinary tillage does not reach.',
    },
    when: {
      sv: 'När du plöjer, och inför nästa plogbyte.',
      en: 'Whenever you plough, and when the plough is due for replacement.',
    },
    effectTime: {
      sv: 'Minskar ny packning direkt. En gammal plogsula finns kvar i många år.',
      en: 'Reduces new compaction at once. An old pan remains for many years.',
    },
    caution: {
      sv: 'Greppet blir dåligt när ytan är hal. Vänta hellre än att slira.',
      en: 'Grip is poor on a greasy surface. Wait rather than let the wheels slip.',
    },
  },
  {
    key: 'winterStubble',
    group: 'tillage',
    title: { sv: 'Låt stubben stå över vintern', en: 'Leave stubble over winter' },
    summary: {
      sv: 'Obearbetad mark håller kvar jorden',
      en: 'Undisturbed ground holds on to its soil',
    },
    body: {
      sv: 'Hoppa över höstbearbetningen på sluttningar, längs vattendrag och där jorden blåser. Bearbeta på våren i stället, tvärs över lutningen där det går säkert.',
      en: 'Skip autumn tillage on slopes, beside watercourses and where the soil blows. Cultivate in spring instead, across the slope where that is safe.',
    },
    why: {
      sv: 'Stubb och växtrester bromsar vatten och vind under höstregn och snösmältning, när bar jord är som mest utsatt.',
      en: 'Stubble and residues slow water and wind through autumn rain and the thaw, when bare soil is most exposed.',
    },
    when: { sv: 'Hösten före en vårsådd gröda.', en: 'In the autumn before a spring crop.' },
    effectTime: {
      sv: 'Mindre erosion redan första vintern.',
      en: 'Less erosion in the first winter.',
    },
    caution: {
      sv: 'Vårplöjd lera ger en grov och torr såbädd. Välj där hellre mellangröda eller grund bearbetning.',
      en: 'Spring-ploughed clay gives a coarse, dry seedbed. Choose a cover crop or shallow tillage there.',
    },
  },
  {
    key: 'structureLiming',
    group: 'tillage',
    title: { sv: 'Strukturkalka', en: 'Apply structure lime' },
    summary: {
      sv: 'Stabilare och mer lättbrukad lera',
      en: 'Makes clay more stable and easier to work',
    },
    body: {
      sv: 'Sprid strukturkalk och bruka in den inom ett dygn, minst två gånger i olika riktningar. Råden om giva går från omkring 5 ton per hektar på mellanlera till 7–8 ton på styvare lera. Stäm av produkt och giva med din rådgivare.',
      en: 'Spread structure lime and mix it in within a day, at least twice and in different directions. Advised rates run from about 5 tonnes per hectare on medium clay to 7–8 tonnes on heavier clay. Check the product and rate with your advisor.',
    },
    why: {
      sv: 'Kalken reagerar med lerpartiklarna och ger aggregat som tål väta bättre. Jorden slammar mindre och går lättare att bruka.',
      en: 'The lime reacts with clay particles to form crumbs that stand up better to wetting. The soil seals less and is easier to work.',
    },
    when: {
      sv: 'Efter skörd i torr och varm jord, helst i augusti. Skjut upp det om det är blött.',
      en: 'After harvest in dry, warm soil, ideally in August. Put it off if the soil is wet.',
    },
    effectTime: {
      sv: 'Kan märkas vid nästa vårbruk, men effekten skiljer sig mellan jordar.',
      en: 'May show by the next spring, but the effect differs between soils.',
    },
    caution: {
      sv: 'Bara på väldränerad jord med minst 15 % ler. Bränd och släckt kalk är inte tillåtna i ekologisk odling.',
      en: 'Only for well-drained soil with at least 15% clay. Burnt and slaked lime are not allowed in Swedish organic farming.',
    },
  },
];
