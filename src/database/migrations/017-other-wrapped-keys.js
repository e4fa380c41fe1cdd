export default `
  -- A JSON array of the letter's key under recovery codes other than that of wrapped_key.
  ALTER TABLE letters ADD COLUMN other_wrapped_keys TEXT;
`;
