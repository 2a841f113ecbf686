/**
 * The link that dials the first phone number in a text, if it has one. Only digits and a leading
 * plus go in, since `*` and `#` would make it a command to the phone.
 */
export const telLink = (text: string) => {
  const number = /\+?\d{7,}/.exec(text.replace(/[\s().\u2010-\u2015-]/g, ''))?.[0];
  return number && `tel:${number}`;
};
