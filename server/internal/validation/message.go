package validation

import (
	"fmt"
	"math"
	"reflect"
	"strings"
	"time"
)

type enum interface {
	Valid() bool
}

// SanitizeMessage makes a decoded socket message safe to store and to forward. It removes NUL
// from strings and replaces nil slices with empty ones. It returns an error for an unknown enum
// value, and for an integer or a time that a client or the database cannot represent.
func SanitizeMessage(pointer any) error {
	return sanitizeValue(reflect.ValueOf(pointer))
}

func sanitizeValue(value reflect.Value) error {
	switch value.Kind() {
	case reflect.Pointer:
		if !value.IsNil() {
			return sanitizeValue(value.Elem())
		}
	case reflect.Struct:
		return sanitizeStruct(value)
	case reflect.Slice:
		if value.IsNil() {
			value.Set(reflect.MakeSlice(value.Type(), 0, 0))
		}
		for index := range value.Len() {
			if err := sanitizeValue(value.Index(index)); err != nil {
				return err
			}
		}
	case reflect.String:
		if member, isEnum := reflect.TypeAssert[enum](value); isEnum && !member.Valid() {
			return fmt.Errorf("unknown %s %.40q", value.Type().Name(), value.String())
		}
		value.SetString(strings.ReplaceAll(value.String(), "\x00", ""))
	case reflect.Int:
		if !isSupportedInteger(value.Int()) {
			return fmt.Errorf("integer %d is out of range", value.Int())
		}
	}
	return nil
}

func sanitizeStruct(value reflect.Value) error {
	if instant, isTime := reflect.TypeAssert[time.Time](value); isTime {
		if !isSupportedTime(instant) {
			return fmt.Errorf("time %s is out of range", instant)
		}
		value.Set(reflect.ValueOf(instant.UTC()))
		return nil
	}
	for index := range value.NumField() { //nolint:modernize // Value.Fields allocates for each field of each snapshot.
		if err := sanitizeValue(value.Field(index)); err != nil {
			return err
		}
	}
	return nil
}

func isSupportedInteger(integer int64) bool {
	return integer >= math.MinInt32 && integer <= math.MaxInt32
}

// isSupportedTime leaves room for date arithmetic within the four-digit years of RFC 3339.
func isSupportedTime(instant time.Time) bool {
	year := instant.UTC().Year()
	return year >= 1 && year <= 9000
}
