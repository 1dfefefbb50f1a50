/** A token is dot-separated base64url. Mail scanners percent-encode the link that they wrap. */
const TOKEN_PATTERN = /(?:#|%23)token(?:=|%3D)(\.?[\w-]+(?:\.[\w-]+)*)/i;

/** Extracts the token from a deep link, the email's https link, or text that contains either. */
export function extractSignInToken(text: string): string | null {
  return TOKEN_PATTERN.exec(text)?.[1] ?? null;
}
