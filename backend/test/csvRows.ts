import Papa from 'papaparse';

/** A CSV file as another program reads it: an object for each row, keyed by the header. */
export const csvRows = (text: string) => {
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });
  if (errors[0]) throw new Error(errors[0].message);
  return data;
};
