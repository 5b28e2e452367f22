import ipaddr from 'ipaddr.js';

/**
 * Returns the address that `request` is rate-limited by: an IPv4 address, or the /64 prefix of an
 * IPv6 address, because one subscriber can use every address in that prefix.
 */
export function getClientAddress(request) {
  // A forwarded value can be any text, and a closed socket has no address.
  const text = [request.ip, request.socket.remoteAddress].find(
    candidate => candidate && ipaddr.isValid(candidate),
  );
  if (!text) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
