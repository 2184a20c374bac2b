/** A Date when it is selected as a column, and a string inside a row that is selected as JSON. */
export type Timestamp = Date | string;
