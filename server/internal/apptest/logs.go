package apptest

import (
	"errors"
	"log/slog"
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects log output. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// newLogger writes production's JSON lines to logs. The cause of a redacted error goes to the test's output only.
func newLogger(t testing.TB, logs *LogBuffer) *slog.Logger {
	return slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{
		Level: slog.LevelDebug,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if err, ok := attribute.Value.Any().(error); ok {
				t.Logf("server logged error=%q cause=%q", err, errors.Unwrap(err))
			} else if attribute.Key == "stack" {
				t.Log(attribute.Value)
			}
			return attribute
		},
	}))
}
