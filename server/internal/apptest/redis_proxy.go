package apptest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/app"
)

// RedisProxy forwards loopback connections to the tests' Redis server, so that one test can have an outage.
type RedisProxy struct {
	// Commands holds every byte that was sent to Redis.
	Commands LogBuffer

	url          string
	redisAddress string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartRedisProxy starts a proxy that stops when the test ends.
func StartRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	redisOptions, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	proxyURL, err := url.Parse(GetRedisURL())
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxyURL.Host = listener.Addr().String()
	proxy := &RedisProxy{url: proxyURL.String(), redisAddress: redisOptions.Addr}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(connection)
		}
	}()
	return proxy
}

// ConnectInstance is the Option that makes an instance reach Redis through the proxy.
func (p *RedisProxy) ConnectInstance(options *app.Options) {
	options.Config.RedisURL = p.url
}

// SetDown starts or ends an outage. Starting one drops the open connections.
func (p *RedisProxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *RedisProxy) admitConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDown {
		p.connections = append(p.connections, connection)
	}
	return !p.isDown
}

func (p *RedisProxy) forwardConnection(connection net.Conn) {
	defer connection.Close()
	if !p.admitConnection(connection) {
		return
	}
	upstream, err := net.Dial("tcp", p.redisAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	go io.Copy(connection, upstream)
	_, _ = io.Copy(upstream, io.TeeReader(connection, &p.Commands))
}
