export const reports = {
  en: { sharePdf: 'Share PDF', toAdvisor: 'To your advisor', farmReport: 'Farm report' },
  sv: { sharePdf: 'Dela PDF', toAdvisor: 'Till din rådgivare', farmReport: 'Gårdsrapport' },
};
