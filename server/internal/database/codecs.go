package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// textFormatOIDs holds the types whose Go values arrive as text, through driver.Valuer. In binary format,
// pgx builds an error and parses that text for every parameter.
var textFormatOIDs = []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID, pgtype.TextArrayOID}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// Scanned timestamps must not depend on the host's time zone.
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	for _, oid := range textFormatOIDs {
		builtInType, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: builtInType.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtInType.Codec}})
	}
	return nil
}
