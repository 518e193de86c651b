package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offramp/server/internal/model"
)

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     string
}

// NewCSVBody returns the body of an import.
func NewCSVBody(content string) RawBody {
	return RawBody{ContentType: "text/csv", Content: content}
}

// Client is one device. Each response that it receives is validated against openapi.yaml.
type Client struct {
	T testing.TB
	// Server is nil for a client of another process.
	Server   *Server
	User     model.User
	Token    string
	DeviceID string

	baseURL    string
	httpClient *http.Client
	header     http.Header
}

// NewClient returns a client of the server at baseURL, on a new device and with no session.
func NewClient(t testing.TB, baseURL string, httpClient *http.Client) *Client {
	return &Client{T: t, DeviceID: uuid.NewString(), baseURL: baseURL, httpClient: httpClient, header: http.Header{}}
}

// NewClient returns a client of this instance, on a new device and with no session.
func (s *Server) NewClient() *Client {
	return NewClient(s.T, s.URL, s.httpClient).WithServer(s)
}

// WithServer returns a copy of the client that sends its requests to server.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.Server, client.baseURL, client.httpClient = server, server.URL, server.httpClient
	return &client
}

// WithHeader returns a copy of the client that sets a header on its requests.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// WithTest returns a copy of the client that reports failures to the subtest t.
func (c *Client) WithTest(t testing.TB) *Client {
	client := *c
	client.T = t
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.T.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.T.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a request with an optional body and reads the whole response.
func (c *Client) Send(method, path string, body any) *Response {
	c.T.Helper()
	request := c.BuildRequest(method, path, body)
	httpResponse, err := c.httpClient.Do(request)
	require.NoError(c.T, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.T, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.T, request: request}
	require.NoError(c.T, validateResponse(response), "%s violates openapi.yaml", response)
	return response
}

// BuildRequest returns the request that Send would send.
func (c *Client) BuildRequest(method, path string, body any) *http.Request {
	c.T.Helper()
	content, contentType := c.encodeBody(body)
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(c.T, err)
	request.Header.Set("X-Device-Id", c.DeviceID)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	return request
}

func (c *Client) encodeBody(body any) (content []byte, contentType string) {
	switch body := body.(type) {
	case nil:
		return nil, ""
	case RawBody:
		return []byte(body.Content), body.ContentType
	default:
		content, err := json.Marshal(body)
		require.NoError(c.T, err)
		return content, "application/json"
	}
}
