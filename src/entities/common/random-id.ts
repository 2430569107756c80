const ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 20;

/** Returns a collision-resistant document id. It is not a secret: access never depends on guessing it. */
export function createRandomId(): string {
  return Array.from({ length: ID_LENGTH }, () => ALPHABET[Math.floor(Math.random() * ALPHABET.length)]).join(
    '',
  );
}
