/** The source of all business time. SQL receives it as a parameter and never calls now(). */
export interface Clock {
  now(): Date;
}
