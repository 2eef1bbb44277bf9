import type {Brand} from '../brands/brand';
import type {BlockCategory} from '../schemas/blockEvent';
import type {Risk} from '../schemas/risk';

export type LinkReason =
  /** A blocklist has the link or its host. */
  | {code: 'listed'; category: BlockCategory}
  /** The registrable domain contains a brand's name. */
  | {code: 'brand_name'; brand: Brand}
  /** A brand's name stands in front of an unrelated `domain`. */
  | {code: 'brand_in_subdomain'; brand: Brand; domain: string}
  /** Homoglyphs or substituted characters spell a brand's name. */
  | {code: 'brand_lookalike'; brand: Brand}
  /** The name is one edit away from a brand's. */
  | {code: 'brand_typo'; brand: Brand}
  | {code: 'brand_in_path'; brand: Brand}
  /** Non-Latin letters imitate Latin ones. */
  | {code: 'homoglyphs'}
  /** `user@host`, in which the user information reads as a host. */
  | {code: 'user_info'; host: string}
  | {code: 'ip_host'}
  /** A tenant of a hosting service. */
  | {code: 'free_hosting'; service: string}
  /** A page, form or file that a user of a well-known service published. */
  | {code: 'user_content'; service: string}
  | {code: 'executable_download'; extension: string}
  /** An executable whose name imitates a document: `invoice.pdf.exe`. */
  | {code: 'double_extension'; extension: string}
  /** The link forwards to `host`, which was analyzed in its place. */
  | {code: 'redirect'; host: string}
  /** More redirects than are followed. */
  | {code: 'nested_redirects'}
  | {code: 'shortener'}
  | {code: 'click_tracker'}
  /** The host has words such as "verify" or "refund". */
  | {code: 'lure_words'}
  /** The model's score passed a threshold. */
  | {code: 'suspicious_pattern'};

export interface LinkVerdict {
  /** The canonical URL of the destination, after redirect wrappers are removed. */
  url: string;
  /** The destination's host, in ASCII. */
  host: string;
  risk: Risk;
  /** Null when `risk` is none or low. */
  category: BlockCategory | null;
  /** The most important first. Empty when `risk` is none. */
  reasons: LinkReason[];
  /** The brand that operates the destination and controls its content. */
  officialBrand: Brand | null;
}

/** A reason, and the least risk that it implies by itself. */
export interface LinkFinding {
  reason: LinkReason;
  risk: Risk;
}
