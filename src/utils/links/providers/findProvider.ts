import { AUDIO_PROVIDERS } from './audioProviders';
import type { Provider } from './Provider';
import { SOCIAL_PROVIDERS } from './socialProviders';
import { TEXT_PROVIDERS } from './textProviders';
import { VIDEO_PROVIDERS } from './videoProviders';

const PROVIDERS = [...VIDEO_PROVIDERS, ...AUDIO_PROVIDERS, ...SOCIAL_PROVIDERS, ...TEXT_PROVIDERS];

function listHosts(provider: Provider): string[] {
  const patternHosts = provider.routes
    .flatMap(route => route.patterns)
    .map(pattern => pattern.slice(0, pattern.indexOf('/')));
  return [...provider.hosts, ...patternHosts.filter(Boolean)];
}

const PROVIDERS_BY_HOST = new Map(
  PROVIDERS.flatMap(provider => listHosts(provider).map(host => [host, provider] as const))
);

/** Returns the provider that lists `host`, or a wildcard for its parent domain. */
export function findProvider(host: string): Provider | null {
  const wildcardHost = `*${host.slice(host.indexOf('.'))}`;
  return PROVIDERS_BY_HOST.get(host) ?? PROVIDERS_BY_HOST.get(wildcardHost) ?? null;
}
