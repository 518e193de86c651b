package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
)

type settings interface {
	validate() error
}

// Load parses environment, given in the form of os.Environ. Its error has one line
// per missing, malformed or weak variable, and never quotes a secret.
func Load[Settings settings](environment []string) (Settings, error) {
	var loaded Settings
	err := env.ParseWithOptions(&loaded, env.Options{Environment: env.ToMap(environment)})
	problems := []error{err}
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		problems = aggregate.Errors
	}
	for index, problem := range problems {
		problems[index] = describeProblem[Settings](problem)
	}
	return loaded, errors.Join(append(problems, loaded.validate())...)
}

// describeProblem starts the message with the variable's name, where the library would name the struct field.
func describeProblem[Settings settings](problem error) error {
	switch problem := problem.(type) {
	case env.EmptyVarError:
		return fmt.Errorf("%s is required", problem.Key)
	case env.ParseError:
		field, _ := reflect.TypeFor[Settings]().FieldByName(problem.Name)
		return fmt.Errorf("%s is malformed: %w", field.Tag.Get("env"), problem.Err)
	default:
		return problem
	}
}
