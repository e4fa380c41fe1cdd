import { AppError } from '@minnebo/domain/errors.js';

/** `permissionNames` lists `camera` and `microphone`. */
export async function requirePermissions({ permissions }, permissionNames) {
  for (const name of permissionNames) {
    if (await permissions.requestPermission(name)) continue;
    throw new AppError('permission_denied', `permission ${name} is denied`, { reason: name });
  }
}
