/** `session` holds the sign-in; `codes` the plain codes that this phone made. */
export type SecretName = 'session' | 'codes';

/** The keychain. On iOS it outlives a reinstall, which the cache does not. */
export interface SecretsService {
  read: (name: SecretName) => Promise<string | null>;
  write: (name: SecretName, value: string) => Promise<void>;
  remove: (name: SecretName) => Promise<void>;
}
