package model

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// TextArray maps a slice of a string type to a text[] column. A nil slice is stored as an empty array.
type TextArray[T ~string] []T

// GormDataType implements schema.GormDataTypeInterface.
func (TextArray[T]) GormDataType() string { return "text[]" }

// Value implements driver.Valuer.
func (array TextArray[T]) Value() (driver.Value, error) {
	elements := make(pq.StringArray, len(array))
	for index, element := range array {
		elements[index] = string(element)
	}
	return elements.Value()
}

// Scan implements sql.Scanner.
func (array *TextArray[T]) Scan(source any) error {
	var elements pq.StringArray
	if err := elements.Scan(source); err != nil {
		return err
	}
	*array = make(TextArray[T], len(elements))
	for index, element := range elements {
		(*array)[index] = T(element)
	}
	return nil
}

// UUIDArray maps a slice of IDs to a uuid[] column. A nil slice is stored as NULL.
type UUIDArray []uuid.UUID

// GormDataType implements schema.GormDataTypeInterface.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer.
func (array UUIDArray) Value() (driver.Value, error) {
	return pq.Array([]uuid.UUID(array)).Value()
}

// Scan implements sql.Scanner.
func (array *UUIDArray) Scan(source any) error {
	return pq.Array((*[]uuid.UUID)(array)).Scan(source)
}
