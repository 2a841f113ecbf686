export const NO_TRIP_FOR_CODE = 'No trip found for this code in your center';
