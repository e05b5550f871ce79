// Images exceed sessionStorage's quota, so they go, in clear, to a Cache Storage entry named after the tab.
sessionStorage.tabId ??= crypto.randomUUID();

const getCacheName = accountId => `${sessionStorage.tabId}:${accountId}`;

export const encryptedFiles = {
  createKey: async () => crypto.randomUUID(),
  open: accountId => {
    const openCache = () => caches.open(getCacheName(accountId));

    return {
      write: async (name, bytes) =>
        (await openCache()).put(`/${name}`, new Response(bytes)),
      read: async name => {
        const response = await (await openCache()).match(`/${name}`);
        return response ? new Uint8Array(await response.arrayBuffer()) : null;
      },
      remove: async name => {
        await (await openCache()).delete(`/${name}`);
      },
      getAllNames: async () => {
        const requests = await (await openCache()).keys();
        return requests.map(request => new URL(request.url).pathname.slice(1));
      },
    };
  },
  destroy: async accountId => {
    await caches.delete(getCacheName(accountId));
  },
};
