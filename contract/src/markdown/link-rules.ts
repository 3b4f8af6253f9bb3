import type { MarkdownIt } from 'markdown-it';

// Japanese and Korean put no space between an address and the particle that follows it.
const ADDRESS_BEFORE_PARTICLE = /\/\/[\w./?=&%#~+-]+[a-z](?=[\u3041-\u3096\uAC00-\uD7A3])/iy;
const STARTS_AS_ADDRESS = /^([/#]|[a-z]+:)/i;

export function linkRules(parser: MarkdownIt): void {
  function addressLength(text: string, position: number): number {
    const anyAddress = parser.linkify.re.get_http_validator();
    ADDRESS_BEFORE_PARTICLE.lastIndex = position;
    anyAddress.lastIndex = position;
    return (ADDRESS_BEFORE_PARTICLE.exec(text) ?? anyAddress.exec(text))?.[0].length ?? 0;
  }
  parser.linkify.add('http:', { validate: addressLength });
  parser.linkify.add('https:', { validate: addressLength });

  // A line such as `[Date]: today` would pass for the definition of a link, and vanish.
  parser.core.ruler.before('block', 'safe_definitions', () => {
    parser.validateLink = (target) => STARTS_AS_ADDRESS.test(target);
  });
  // Every link in a sentence is parsed, so that an unsafe one can be reduced to its label.
  parser.core.ruler.before('inline', 'every_link', () => {
    parser.validateLink = () => true;
  });
}
