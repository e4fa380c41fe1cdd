// Version 1.0.0 kept the reports of a deleted child, and stored no childId with them. They are those
// whose memory is not on the server, and whose reporter was a member of a deleted child.
export default `
  DELETE FROM reports
  WHERE NOT EXISTS (SELECT 1 FROM shared_records WHERE id = memory_id)
    AND NOT EXISTS (SELECT 1 FROM private_records WHERE id = memory_id)
    AND account_id IN (
      SELECT account_id FROM memberships JOIN children ON children.id = child_id
      WHERE owner_id IS NULL
    );
`;
