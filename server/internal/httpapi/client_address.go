package httpapi

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

// resolveClientAddress returns the nearest address that is not a trusted proxy. It reads X-Forwarded-For
// from the right, because the leftmost entry, which Fiber's ProxyHeader uses, is chosen by the client.
func resolveClientAddress(c *fiber.Ctx, trustedProxies []netip.Prefix) netip.Addr {
	address := getPeerAddress(c)
	header := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, entry := range slices.Backward(strings.Split(string(header), ",")) {
		if !containsAddress(trustedProxies, address) {
			break
		}
		forwardedAddress, err := parseForwardedAddress(strings.TrimSpace(entry))
		if err != nil {
			break
		}
		address = forwardedAddress.Unmap().WithZone("")
	}
	return address
}

// parseForwardedAddress also accepts the address:port form that IIS and Azure's gateways write.
func parseForwardedAddress(entry string) (netip.Addr, error) {
	if addressAndPort, err := netip.ParseAddrPort(entry); err == nil {
		return addressAndPort.Addr(), nil
	}
	return netip.ParseAddr(entry)
}

// requireTrustedProxy refuses a request that bypassed the proxy and so traveled unencrypted.
func requireTrustedProxy(trustedProxies []netip.Prefix) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if peerAddress := getPeerAddress(c); !containsAddress(trustedProxies, peerAddress) {
			return apperror.New(api.ErrorCodeForbidden, "peer address %s is not in TRUSTED_PROXIES", peerAddress)
		}
		return c.Next()
	}
}

func getPeerAddress(c *fiber.Ctx) netip.Addr {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	return address.Unmap()
}

func containsAddress(prefixes []netip.Prefix, address netip.Addr) bool {
	return slices.ContainsFunc(prefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
