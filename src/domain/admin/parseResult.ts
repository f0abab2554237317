/** `error` is worded for the instructor. */
export type ParseResult<Value> =
  {value: Value; error?: undefined} | {value?: undefined; error: string};
