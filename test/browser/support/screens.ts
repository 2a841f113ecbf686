export const PHONE = { viewport: { width: 390, height: 844 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const DESK = { viewport: { width: 1280, height: 800 } };
