/** What the operator has configured. Each value is already escaped for HTML. */
export interface ServiceFacts {
  operatorName: string;
  /** A mailto link. */
  contactLink: string;
  moderationProviderName: string;
  /** Undefined when Ideas is off. */
  ideasProviderName: string | undefined;
  hasAppleSignIn: boolean;
  hasPurchases: boolean;
  hasPush: boolean;
}

export interface PublicPage {
  path: string;
  title: string;
  renderBody(facts: ServiceFacts): string;
}

/** An HTML list. An item for a feature that is off is passed as false or undefined. */
export function renderList(items: (string | false | undefined)[]): string {
  const listItems = items.filter(Boolean).map((item) => `<li>${item}</li>`);
  return `<ul>${listItems.join('')}</ul>`;
}
