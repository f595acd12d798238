package validation

import "github.com/oapi-codegen/nullable"

// MergeNullable applies a field of a partial update: absent keeps current and null clears it.
func MergeNullable[T any](current *T, field nullable.Nullable[T]) *T {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	}
	return new(field.MustGet())
}
