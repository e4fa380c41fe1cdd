export function getServerEpoch(database) {
  return database.getStatement('SELECT epoch FROM server_state').pluck().get();
}

export function renewServerEpoch(database) {
  database.getStatement('UPDATE server_state SET epoch = lower(hex(randomblob(16)))').run();
}
