const WRITE_METHOD_NAMES = ['setMany', 'removeMany', 'setToken', 'clearToken', 'deleteAccount'];

const neverSettle = () => new Promise(() => {});

/**
 * Wraps a device's `services` for one run of the app. After `setFault({ type, callIndex })`, the
 * write with that index (or the read, for 'failRead') is affected:
 * - 'failWrite', 'failRead': it rejects
 * - 'fillDisk': it rejects, as does every later setMany until the next setFault
 * - 'killBefore', 'killAfter': the process is killed before or after it takes effect
 *
 * After a kill no call has an effect or settles, and `exit` resolves.
 */
export function createFaultyProcess(services) {
  let fault = null;
  let remainingCallCount = 0;
  let isKilled = false;
  let resolveExit;
  const exit = new Promise(resolve => {
    resolveExit = resolve;
  });

  function kill() {
    isKilled = true;
    resolveExit();
  }

  function takeFaultType(methodName) {
    if (fault?.type === 'fillDisk' && methodName !== 'setMany') return null;
    if (!fault || WRITE_METHOD_NAMES.includes(methodName) === (fault.type === 'failRead'))
      return null;
    remainingCallCount -= 1;
    const isDue = fault.type === 'fillDisk' ? remainingCallCount <= 0 : remainingCallCount === 0;
    return isDue ? fault.type : null;
  }

  async function callMethod(service, methodName, args) {
    const faultType = takeFaultType(methodName);
    if (faultType === 'killBefore') kill();
    if (isKilled) return neverSettle();
    if (faultType && faultType !== 'killAfter') throw new Error(`Injected ${faultType}`);
    const result = await service[methodName](...args);
    if (faultType === 'killAfter') kill();
    return isKilled ? neverSettle() : result;
  }

  function wrapService(service) {
    const methodNames = Object.keys(service).filter(name => typeof service[name] === 'function');
    return Object.fromEntries(
      methodNames.map(name => [name, (...args) => callMethod(service, name, args)]),
    );
  }

  return {
    services: Object.fromEntries(
      Object.entries(services).map(([name, service]) => [name, wrapService(service)]),
    ),
    exit,
    kill,
    isKilled: () => isKilled,
    setFault(nextFault) {
      fault = nextFault;
      remainingCallCount = (nextFault?.callIndex ?? 0) + 1;
    },
  };
}
