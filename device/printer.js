import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { REPORT_PAGE } from '../domain/reportFormat';

export const printer = {
  /** Android ignores the `margins` option, so there the HTML must set `@page` margins. */
  needsCssMargins: Platform.OS === 'android',

  /** Resolves to the URI of a PDF in the cache. It never settles if the web view is terminated. */
  async printToPdf(html) {
    const { widthPt, heightPt, marginPt } = REPORT_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's web view would otherwise scale the text by the system's font size.
      textZoom: 100,
    });
    return uri;
  },
};
