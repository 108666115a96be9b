import type { ContentType, SourceKind } from '@/types/save';

/** One kind of page of a provider. */
export interface Route {
  /**
   * `/shorts/:id` applies to the provider's `hosts`, and `youtu.be/:id` to that host only. `:name`
   * captures the rest of a path segment, and a final `*` matches any remaining segments. The
   * captures `:handle` and `:subreddit` name the creator; `:number` matches digits only.
   */
  patterns: readonly string[];
  contentType: ContentType;
  /**
   * The duplicate key of every form of one item. `:host` is the URL's host. Another `:name` is a
   * capture, else a query parameter; the route does not match a URL that has neither.
   */
  canonicalUrl?: string;
  /** Returns the query segment that starts playback at `seconds`. */
  buildTimeQuery?: (seconds: number) => string;
}

export interface Provider {
  name: string;
  /** Mirrors of the first host, without `www.` or `m.`. `*.example.com` matches subdomains. */
  hosts: readonly string[];
  /** Defaults to `web`. */
  sourceKind?: SourceKind;
  /** Must also be declared in app.json, or the system refuses to probe it. */
  appScheme?: string;
  /** Query parameters, fragment parameters or captures that hold a playback time. */
  timeParameters?: readonly string[];
  /** Query parameters that do not identify the page on this provider. */
  trackingParameters?: readonly string[];
  /** The first matching route applies. */
  routes: readonly Route[];
}
