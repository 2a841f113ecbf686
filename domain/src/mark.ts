/** Outgate's mark, a raised barrier over the way out. The logo and the app icons share it. */
export const mark = {
  size: 64,
  cornerRadius: 15,
  /** Filled by the even-odd rule: the post with its pivot, then the three stripes of the arm. */
  barrier:
    'M12 38a7 7 0 0 1 14 0v11a2 2 0 0 1-2 2H14a2 2 0 0 1-2-2z' +
    'M19 35.4a2.6 2.6 0 1 0 0 5.2a2.6 2.6 0 1 0 0-5.2z' +
    'M23.04 29.78l7.66-6.43l2.46 7.6l-5.36 4.5a9.2 9.2 0 0 0-4.76-5.67z' +
    'M32.77 21.61l5.36-4.5l2.46 7.6l-5.36 4.5z' +
    'M40.2 15.38l3.23-2.71a3.7 3.7 0 0 1 4.76 5.67l-5.53 4.64z',
  arrow: 'M33 44h17m-5.5-5.5L50 44l-5.5 5.5',
  arrowWidth: 4,
};
