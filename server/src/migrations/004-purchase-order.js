// purchased_at is the start of the receipt's billing period, if the store's receipts have one.
export default 'ALTER TABLE purchases ADD COLUMN purchased_at INTEGER';
