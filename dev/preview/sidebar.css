.sidebar {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 300px;
}

.sidebar h1 {
  margin: 0;
  font:
    20px/26px Inter-Bold,
    sans-serif;
}

.sidebar h2 {
  margin: 0;
  font:
    15px/21px Inter-SemiBold,
    sans-serif;
}

.sidebar p {
  margin: 4px 0 0;
  color: #55555a;
  font-size: 13px;
  line-height: 18px;
}

.sidebar section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.sidebar label,
.sidebar button,
.sidebar select {
  font: inherit;
  font-size: 13px;
}

.sidebar label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 24px;
  accent-color: #14732f;
}

.sidebar button {
  overflow: hidden;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #f0f0f3;
  color: inherit;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

.sidebar button.mail {
  background: #14732f;
  color: #fff;
}
