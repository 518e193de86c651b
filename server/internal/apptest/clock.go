package apptest

import (
	"sync"
	"time"
)

// StartTime is where each test's clock starts: noon on a Wednesday in the fixture agency's time zone.
var StartTime = time.Date(2027, time.January, 13, 18, 0, 0, 0, time.UTC)

// FakeClock moves only when a test moves it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the clock's time.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now. A session that ends before then needs Client.SignIn.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
