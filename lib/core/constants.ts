export const KG_PER_TONNE = 1000;
export const MJ_PER_GJ = 1000;
export const MM_PER_M = 1000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const DAYS_PER_YEAR = 365;
export const HOURS_PER_YEAR = DAYS_PER_YEAR * HOURS_PER_DAY;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const BYTES_PER_MB = 1_000_000;
export const ZERO_CELSIUS_K = 273.15;
export const NM3_PER_KMOL = 22.414;

export const IRON_DENSITY_T_PER_M3 = 7.0;
export const SLAG_DENSITY_T_PER_M3 = 2.6;

/** Mass of SiO2 that is reduced per unit mass of silicon in the hot metal. */
export const SIO2_PER_SI = 2.139;

export const MOLAR_MASS_KG_PER_KMOL = {
  c: 12.011,
  h2: 2.016,
  n2: 28.014,
  o: 15.999,
  h2o: 18.015,
  co2: 44.009,
  fe: 55.845,
  feo: 71.844,
  si: 28.085,
  cao: 56.077,
  sio2: 60.084,
  al2o3: 101.961,
  mgo: 40.304,
};

export const THOUSAND = 1000;
export const MILLION = 1_000_000;
export const DAYS_PER_MONTH = 30.4375;

export const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;
