declare module '@18f/us-federal-holidays' {
  /** The days on which the year's holidays are observed. `dateString` is `YYYY-MM-DD`. */
  export function allForYear(year: number): { dateString: string }[];
}
