package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// PrefixList is a comma-separated list of IP addresses and CIDR ranges.
type PrefixList []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *PrefixList) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		prefix, err := parsePrefix(strings.TrimSpace(entry))
		if err != nil {
			return fmt.Errorf("%q is not an IP address or a CIDR range", entry)
		}
		*l = append(*l, prefix)
	}
	return nil
}

func parsePrefix(entry string) (netip.Prefix, error) {
	if address, err := netip.ParseAddr(entry); err == nil {
		return address.Prefix(address.BitLen())
	}
	return netip.ParsePrefix(entry)
}
