const TRACKING_PREFIXES = ['utm_', 'mtm_', 'hsa_', '__cft__'];

// Only names with no other use belong here: `ref` and `source` identify the page on some sites.
const TRACKING_NAMES = new Set([
  '_ga',
  '_gl',
  '_hsenc',
  '_hsmi',
  'at_campaign',
  'at_medium',
  'ck_subscriber_id',
  'dclid',
  'epik',
  'fbclid',
  'gad_campaignid',
  'gad_source',
  'gbraid',
  'gclid',
  'gclsrc',
  'igsh',
  'igshid',
  'li_fat_id',
  'mc_cid',
  'mc_eid',
  'mibextid',
  'mkt_tok',
  'msclkid',
  'pk_campaign',
  'rdt_cid',
  'ref_src',
  'ref_url',
  'referringsource',
  'si',
  'smid',
  'srsltid',
  'ttclid',
  'twclid',
  'usp',
  'vero_id',
  'wbraid',
  'yclid',
]);

/** Returns whether the query parameter `name` identifies a campaign or click on any site. */
export function isTrackingParameter(name: string): boolean {
  const lowerCaseName = name.toLowerCase();
  return (
    TRACKING_NAMES.has(lowerCaseName) ||
    TRACKING_PREFIXES.some(prefix => lowerCaseName.startsWith(prefix))
  );
}
