// The sign-in pages and the PDFs draw the app's logo. It is an asset, and brings no code with it.
// eslint-disable-next-line no-restricted-imports
export { default as mark } from '../../../mobile/assets/mark.json' with { type: 'json' };
