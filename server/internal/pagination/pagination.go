// Package pagination implements page limits and opaque keyset cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"offramp/server/api"
	"offramp/server/internal/apperror"
)

const (
	defaultLimit = 50
	maxLimit     = 200
)

// ParsePage returns the page size and the key in cursor, which is nil on the first page, or invalid_request.
func ParsePage[Key any](limit *int, cursor *string) (int, *Key, error) {
	pageSize, err := parseLimit(limit)
	if err != nil {
		return 0, nil, err
	}
	key, err := decodeCursor[Key](cursor)
	return pageSize, key, err
}

// parseLimit returns the page size for the optional limit parameter, or invalid_request.
func parseLimit(limit *int) (int, error) {
	if limit == nil {
		return defaultLimit, nil
	}
	if *limit < 1 || *limit > maxLimit {
		return 0, apperror.New(api.ErrorCodeInvalidRequest, "limit=%d must be from 1 to %d", *limit, maxLimit)
	}
	return *limit, nil
}

// EncodeCursor returns the cursor for key, the JSON-encodable sort key of a page's last row.
func EncodeCursor(key any) (string, error) {
	data, err := json.Marshal(key)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}

// decodeCursor returns the key in cursor, nil for an absent or empty cursor, or invalid_request.
// A cursor is not signed, so its key is client input.
func decodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var key Key
	data, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(data, &key) != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "cursor is malformed")
	}
	return &key, nil
}

// TrimPage takes the result of a query for limit+1 rows. It returns at most limit rows, never nil,
// and the cursor of the next page, which is nil on the last page.
func TrimPage[Row, Key any](rows []Row, limit int, getKey func(Row) Key) ([]Row, *string, error) {
	if rows == nil {
		return []Row{}, nil, nil
	}
	if len(rows) <= limit {
		return rows, nil, nil
	}
	nextCursor, err := EncodeCursor(getKey(rows[limit-1]))
	return rows[:limit], &nextCursor, err
}
