export const METERS_PER_FOOT = 0.3048;
export const KM_PER_NAUTICAL_MILE = 1.852;
export const KM_PER_MILE = 1.609344;
