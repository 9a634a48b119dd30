export const TRANSFER_TOURS = [];
