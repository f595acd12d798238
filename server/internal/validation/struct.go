package validation

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"

	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

var structValidator = newStructValidator()

func newStructValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	return validate
}

// CheckStruct applies the `validate` tags that the contract puts on a request body.
func CheckStruct(body any) error {
	err := structValidator.Struct(body)
	failures, isValidationError := errors.AsType[validator.ValidationErrors](err)
	if !isValidationError {
		return err
	}
	fieldErrors := make([]protocol.FieldError, len(failures))
	for index, failure := range failures {
		_, field, _ := strings.Cut(failure.Namespace(), ".") // The first part is the type's name.
		fieldErrors[index] = protocol.FieldError{Field: field, Message: describeFailure(failure)}
	}
	return problem.Fields(fieldErrors)
}

func describeFailure(failure validator.FieldError) string {
	bound := "at most " + failure.Param()
	if failure.Tag() == "min" {
		bound = "at least " + failure.Param()
	}
	switch {
	case failure.Value() == "":
		return messageRequired
	case failure.Field() == "email":
		return "Enter a valid e-mail address."
	case failure.Kind() == reflect.String:
		return fmt.Sprintf("Use %s characters.", bound)
	case failure.Kind() == reflect.Slice:
		return fmt.Sprintf("Choose %s.", bound)
	}
	return fmt.Sprintf("Enter %s.", bound)
}
