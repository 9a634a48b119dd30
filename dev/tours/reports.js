export const REPORT_TOURS = [];
