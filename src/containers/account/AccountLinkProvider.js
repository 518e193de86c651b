import { createContext, use, useCallback, useEffect, useState } from "react";

import { parseAccountLink } from "~/domain/accountLinks";
import { ignoreError } from "~/domain/ignoreError";
import { useDevice } from "~/hooks/useDevice";

const AccountLinkContext = createContext({ link: null, clearLink() {} });

/** Holds the last invitation or password reset link until it is cleared, so that its code never enters navigation state. */
export default function AccountLinkProvider({ children }) {
  const { links } = useDevice();
  const [link, setLink] = useState(null);
  const clearLink = useCallback(() => setLink(null), []);

  useEffect(() => {
    function handleUrl(url) {
      const accountLink = parseAccountLink(url);
      if (accountLink) {
        setLink(accountLink);
      }
    }

    links.getInitialUrl().then(handleUrl, ignoreError);
    return links.subscribeToUrls(handleUrl);
  }, [links]);

  return (
    <AccountLinkContext value={{ link, clearLink }}>
      {children}
    </AccountLinkContext>
  );
}

/** Returns `{ link, clearLink }`. `link` is `{ type, code }` or null. */
export function useAccountLink() {
  return use(AccountLinkContext);
}

/** Returns the code of the link that opened the calling screen, or "", and clears that link. */
export function useLinkedCode() {
  const { link, clearLink } = useAccountLink();
  const [code] = useState(link?.code ?? "");
  useEffect(() => clearLink(), [clearLink]);
  return code;
}
