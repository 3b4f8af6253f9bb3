import { loopbackProvider } from './loopback-provider.ts';

// These replies are written for the tests, in the shapes of RevenueCat's API v2 specification.
const PRODUCTS = {
  prod_monthly: 'plan_monthly',
  prod_play_yearly: 'plan_yearly:base',
  prod_300: 'credits_300',
  prod_tip: 'tip_jar',
};

const sale = { original_customer_id: 'buyer', environment: 'production', store: 'app_store' };

export const subscriptionRecord = (overrides) => ({
  ...sale,
  id: 'sub1',
  product_id: 'prod_monthly',
  current_period_starts_at: Date.parse('2027-01-10'),
  current_period_ends_at: Date.parse('2027-02-10'),
  gives_access: true,
  status: 'active',
  auto_renewal_status: 'will_renew',
  total_revenue_in_usd: { currency: 'USD', gross: 9.99 },
  ...overrides,
});

export const purchaseRecord = (overrides) => ({
  ...sale,
  product_id: 'prod_300',
  store_purchase_identifier: '1000',
  quantity: 1,
  status: 'owned',
  ...overrides,
});

/** RevenueCat with one customer's lists, in pages of two. `intercept` may give a reply instead. */
export async function loopbackRevenueCat({ intercept, ...lists }) {
  function replyTo({ pathname, searchParams }) {
    const name = pathname.split('/').at(-1);
    if (name in PRODUCTS) return { body: { id: name, store_identifier: PRODUCTS[name] } };
    const [all, from] = [lists[name] ?? [], Number(searchParams.get('starting_after'))];
    const next = from + 2 < all.length ? `${pathname}?starting_after=${from + 2}` : null;
    return { body: { object: 'list', items: all.slice(from, from + 2), next_page: next } };
  }

  const { url, requests } = await loopbackProvider((response, request) => {
    const reply = intercept?.(request.url) ?? replyTo(new URL(request.url, url));
    response.writeHead(reply.status ?? 200, reply.headers).end(JSON.stringify(reply.body));
  });
  const settings = {
    REVENUECAT_BASE_URL: url,
    REVENUECAT_API_KEY: 'sk_test',
    REVENUECAT_PROJECT_ID: 'proj1',
    REVENUECAT_WEBHOOK_SECRET: 'secret',
  };
  return { settings, requests };
}
