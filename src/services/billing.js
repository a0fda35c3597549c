/** The billing service of a build without a vendor. docs/releasing.md specifies the interface. */
export function createUnreachableBillingService() {
  const rejectRequest = () => Promise.reject(new Error('no billing vendor is connected'));
  return {
    getProducts: rejectRequest,
    buy: rejectRequest,
    restore: rejectRequest,
    getEntitlements: rejectRequest,
  };
}
