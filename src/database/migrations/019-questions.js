export default `
  ALTER TABLE memories ADD COLUMN question_key TEXT;
  CREATE INDEX memories_answers ON memories (child_id, question_key)
    WHERE deleted_at IS NULL AND question_key IS NOT NULL;
`;
