package outbox

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/apperror"
	"offramp/server/internal/validation"
)

const maxItemIDLength = 64

var (
	errInvalidItemID = apperror.NewFieldError("id", api.FieldErrorCodeInvalid,
		fmt.Sprintf("of the item must be 1 to %d printable characters", maxItemIDLength))
	errUnknownEntity    = apperror.NewFieldError("entity", api.FieldErrorCodeInvalid, "is not an allowed value")
	errMalformedPayload = apperror.NewFieldError("payload", api.FieldErrorCodeInvalid, "is not an object of the entity's type")
)

// command is a decoded item. Exactly one of payload and decodeError is set.
type command struct {
	itemID string
	entity api.OutboxEntity
	// caseID is uuid.Nil if the payload names no case.
	caseID      uuid.UUID
	payload     any
	decodeError error
}

var payloadDecoders = map[api.OutboxEntity]func(json.RawMessage) (any, uuid.UUID, error){
	api.OutboxEntityCase:            newDecoder(func(p api.CasePayload) uuid.UUID { return p.ID }),
	api.OutboxEntityReferral:        newDecoder(func(p api.ReferralPayload) uuid.UUID { return p.CaseID }),
	api.OutboxEntityAddendum:        newDecoder(func(p api.AddendumPayload) uuid.UUID { return p.CaseID }),
	api.OutboxEntityStatusEvent:     newDecoder(func(p api.StatusEventPayload) uuid.UUID { return p.CaseID }),
	api.OutboxEntityReferralOutcome: newDecoder(func(p api.ReferralOutcomePayload) uuid.UUID { return p.CaseID }),
	api.OutboxEntityCaseView:        newDecoder(func(p api.CaseViewPayload) uuid.UUID { return p.CaseID }),
}

func decodeItem(item api.OutboxItem) command {
	decoded := command{itemID: item.ID, entity: item.Entity, decodeError: errUnknownEntity}
	if decodePayload, ok := payloadDecoders[item.Entity]; ok {
		decoded.payload, decoded.caseID, decoded.decodeError = decodePayload(item.Payload)
	}
	if !isValidItemID(item.ID) {
		decoded.payload, decoded.decodeError = nil, errInvalidItemID
	}
	return decoded
}

func isValidItemID(itemID string) bool {
	return itemID != "" && utf8.RuneCountInString(itemID) <= maxItemIDLength && validation.SanitizeText(itemID) == itemID
}

// newDecoder returns a function that decodes a Payload. It finds the case ID even if another field is malformed.
func newDecoder[Payload any](getCaseID func(Payload) uuid.UUID) func(json.RawMessage) (any, uuid.UUID, error) {
	return func(data json.RawMessage) (any, uuid.UUID, error) {
		var payload Payload
		if json.Unmarshal(data, &payload) != nil {
			err := findMalformedFields(data, &payload)
			return nil, getCaseID(payload), err
		}
		return payload, getCaseID(payload), nil
	}
}

// findMalformedFields decodes data into payload one field at a time, because json.Unmarshal
// stops at the first malformed UUID or time and does not name its field. It never returns nil.
func findMalformedFields(data json.RawMessage, payload any) error {
	var fields map[string]json.RawMessage
	if json.Unmarshal(data, &fields) != nil {
		return errMalformedPayload
	}
	var v validation.Validator
	for _, field := range slices.Sorted(maps.Keys(fields)) {
		object, err := json.Marshal(map[string]json.RawMessage{field: fields[field]})
		if err == nil {
			err = json.Unmarshal(object, payload)
		}
		if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
			field = typeError.Field
		}
		if err != nil {
			v.AddError(field, api.FieldErrorCodeInvalid, "has the wrong type or format")
		}
	}
	return cmp.Or[error](v.Err(), errMalformedPayload)
}
