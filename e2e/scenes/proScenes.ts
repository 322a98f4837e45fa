import { setOutcomes } from '../../dev/automation/launchApp';
import { LONG_TEXT, TYPICAL } from './samples';

function createPurchaseScene(store) {
  return {
    href: '/paywall',
    async act({ findControl, page, t }) {
      const buyButton = findControl(t('pro.buyWithPrice', { price: '¥980' }));
      await buyButton.waitFor();
      await setOutcomes(page, { store });
      await buyButton.click();
    },
  };
}

/** The previous result stays on screen during a search, so the scene waits for `headingKey`. */
function createSearchScene(getInput, headingKey, options = {}) {
  return {
    sample: TYPICAL,
    isPro: true,
    href: '/search',
    async act({ page, t, typeText }) {
      await typeText(t('search.inputLabel'), getInput(t));
      await page.getByRole('heading', { name: t(headingKey) }).waitFor();
    },
    ...options,
  };
}

export const PRO_SCENES = {
  'paywall-ready': { href: '/paywall' },
  'paywall-search': { href: '/search' },
  'paywall-photos': { href: '/paywall?feature=photos' },
  'paywall-questions': { href: '/questions/templates' },
  'paywall-providers': { href: '/providers' },
  'paywall-loading': { faults: { store: 'hang' }, href: '/paywall' },
  'paywall-unreachable': { faults: { store: 'fail' }, href: '/paywall' },
  'paywall-buying': createPurchaseScene('hang'),
  'paywall-pending': createPurchaseScene('pending'),
  'paywall-unlocked': createPurchaseScene('succeed'),
  'paywall-nothing-to-restore': {
    href: '/paywall',
    act: ({ press, t }) => press(t('pro.restore')),
  },
  'providers-empty': { isPro: true, href: '/providers' },
  'providers-filled': { sample: TYPICAL, isPro: true, href: '/providers' },
  'providers-new-institution': {
    isPro: true,
    href: '/providers',
    async act({ press, t, typeText }) {
      await press(t('providers.institution.add'));
      await typeText(t('providers.name'), t('pro.examples.providers.first'));
      await press(t('common.save'));
    },
  },
  'providers-long-text': { sample: LONG_TEXT, isPro: true, href: '/providers' },
  'provider-editor': { sample: TYPICAL, isPro: true, href: '/providers/edit?id=staff-0' },
  'provider-delete-dialog': {
    sample: TYPICAL,
    isPro: true,
    href: '/providers/edit?id=institution-0',
    act: ({ press, t }) => press(t('providers.institution.delete')),
  },
  'search-initial': { isPro: true, href: '/search' },
  'search-results': createSearchScene((t) => t('contexts.stairs'), 'search.groups.pain'),
  'search-area': createSearchScene((t) => t('body.paired.front_knee.right'), 'search.groups.pain'),
  'search-falls': createSearchScene((t) => t('summary.fields.falls'), 'search.groups.summary'),
  'search-no-results': createSearchScene(() => 'zzz', 'search.emptyTitle'),
  'search-too-long': createSearchScene(() => 'z'.repeat(201), 'search.initialTitle'),
  'search-error': createSearchScene(() => 'z', 'errors.readTitle', {
    faults: { database: 'failReads' },
  }),
};
